import { Redirect, useLocalSearchParams } from 'expo-router';

export default function SearchLink() {
  return <Redirect href={{ pathname: '/', params: useLocalSearchParams() }} />;
}
