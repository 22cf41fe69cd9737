import { createContext, useContext } from 'react';
import { createI18n } from './i18n';

export const I18nContext = createContext(createI18n('en'));
export const useI18n = () => useContext(I18nContext);
