// The browser's first script. All that it imports is waited for on a first visit, so the app itself comes after it.
import '@/lib/i18n';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FONT_FILES } from '@/constants/fonts';
import { COLUMN_WIDTH, DARK, GUTTER } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { logged } from '@/lib/log';
import type * as Whole from './App';
import { Pitch, type WayIn } from './auth/Pitch';
import { ADDRESSES } from './routes';

const RETRY_MS = 2000;

/** Says whether Welcome is due, once it can be drawn. With nothing stored, there is no session and no chosen language. */
async function prepareWelcome() {
  if (localStorage.length > 0 || !/^\/app\/?(welcome)?$/.test(location.pathname)) return false;
  await loadAsync(FONT_FILES);
  return true;
}

function fetchApp(onFetched: (whole: typeof Whole) => void) {
  import('./App').then(onFetched, (error: unknown) => {
    logged('Fetching the app')(error);
    setTimeout(() => fetchApp(onFetched), RETRY_MS);
  });
}

function BrowserEntrance() {
  const [isWelcomeDue, setIsWelcomeDue] = useState(false);
  const [awaited, setAwaited] = useState<WayIn>();
  const [whole, setWhole] = useState<typeof Whole>();

  useEffect(() => {
    void prepareWelcome()
      .then(setIsWelcomeDue, logged('Preparing Welcome'))
      .then(() => fetchApp(setWhole));
  }, []);

  /** The navigator starts at whatever address it finds. */
  function choose(way: WayIn) {
    history[awaited ? 'replaceState' : 'pushState'](null, '', `/app/${ADDRESSES[way]}`);
    setAwaited(way);
  }

  const welcome = isWelcomeDue && (
    <PaletteContext value={DARK}>
      <View role="main" style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <Pitch awaited={awaited} onChoose={choose} />
        </ScrollView>
      </View>
    </PaletteContext>
  );
  return whole ? <whole.App whileStarting={welcome} /> : welcome;
}

export const showEntrance = () => registerRootComponent(BrowserEntrance);

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', backgroundColor: DARK.page },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
