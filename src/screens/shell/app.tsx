import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '@/i18n/i18n';
import { I18nContext } from '@/i18n/use-i18n';
import { ServicesContext, SettingsContext, useRowsOf } from '@/state/services';
import { defaultSettings, settingsFrom } from '@/storage/settings';
import { FONTS } from '@/ui/fonts';
import { ColoursContext, PALETTES } from '@/ui/theme';
import { ToastContext, ToastView, type Toast } from '@/ui/toast';
import { StartScreen } from './start-screen';
import { useStart, type OpenDatabases } from './use-start';

export function App({ open }: { open: OpenDatabases }) {
  const [defaults] = useState(() => defaultSettings(getLocales().map(({ languageCode }) => languageCode)));
  const [toast, setToast] = useState<Toast>();
  const start = useStart(open, defaults, setToast);
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);

  const stored = useRowsOf(start.services?.user, 'settings');
  const settings = useMemo(() => settingsFrom(stored, defaults), [stored, defaults]);
  const { theme, uiLang } = settings;
  const i18n = useMemo(() => createI18n(uiLang), [uiLang]);
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';
  const colours = PALETTES[dark ? 'dark' : 'light'];

  // Tells the system, so that the keyboard, scroll bars and screen reader match the app.
  useEffect(() => {
    void setBackgroundColorAsync(colours.paper);
    if (Platform.OS !== 'web') return Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
    document.documentElement.lang = i18n.language;
    document.title = i18n.t('appName');
  }, [colours, dark, theme, i18n]);

  const page = { flex: 1, backgroundColor: colours.paper };
  return (
    <GestureHandlerRootView style={page}>
      <ServicesContext value={start.services}>
        <SettingsContext value={settings}>
          <I18nContext value={i18n}>
            <ColoursContext value={colours}>
              <ToastContext value={setToast}>
                <StatusBar style={dark ? 'light' : 'dark'} />
                {(fontsLoaded || fontsFailed) &&
                  (start.services ? (
                    <Stack screenOptions={{ headerShown: false, contentStyle: page }} />
                  ) : (
                    <StartScreen {...start} />
                  ))}
                <ToastView toast={toast} />
              </ToastContext>
            </ColoursContext>
          </I18nContext>
        </SettingsContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
