// The browser's first script. All that it imports is waited for on a first visit, so the app itself comes after it.
import '@/lib/i18n';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FONT_FILES } from '@/constants/fonts';
import { COLUMN_WIDTH, DARK, GUTTER } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { logFailure, logged } from '@/lib/log';
import type * as Whole from './App';
import { Pitch, type WayIn } from './auth/Pitch';
import { ADDRESSES } from './routes';

const RETRY_MS = 2000;
const CLICK_FOLLOWS_MS = 150;

/** Says whether Welcome is due, once it can be drawn. With nothing stored, there is no session and no chosen language. */
async function prepareWelcome() {
  if (localStorage.length > 0 || !/^\/app\/?(welcome)?$/.test(location.pathname)) return false;
  await loadAsync(FONT_FILES);
  return true;
}

function fetchApp(onFetched: (whole: typeof Whole) => void) {
  import('./App').then(onFetched, (error: unknown) => {
    logFailure('Fetching the app', error);
    setTimeout(() => fetchApp(onFetched), RETRY_MS);
  });
}

/** The navigator will start at whatever address it finds, so a tap only sets that. */
function EarlyWelcome({ onTouched }: { onTouched: (isTouched: boolean) => void }) {
  const [awaited, setAwaited] = useState<WayIn>();
  useEffect(() => {
    const forget = () => setAwaited(undefined);
    addEventListener('popstate', forget);
    return () => removeEventListener('popstate', forget);
  }, []);

  function choose(way: WayIn) {
    if (!awaited) history.replaceState(null, '', `/app/${ADDRESSES.Welcome}`);
    history[awaited ? 'replaceState' : 'pushState'](null, '', `/app/${ADDRESSES[way]}`);
    setAwaited(way);
  }
  const release = () => setTimeout(() => onTouched(false), CLICK_FOLLOWS_MS);

  return (
    <PaletteContext value={DARK}>
      <View
        role="main"
        style={styles.column}
        onPointerDown={() => onTouched(true)}
        onPointerUp={release}
        onPointerCancel={release}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Pitch awaited={awaited} onChoose={choose} />
        </ScrollView>
      </View>
    </PaletteContext>
  );
}

function BrowserEntrance() {
  const [isWelcomeDue, setIsWelcomeDue] = useState(false);
  const [whole, setWhole] = useState<typeof Whole>();
  const [isShowable, setIsShowable] = useState(false);
  // A button that is replaced under the finger loses the tap.
  const [isTouched, setIsTouched] = useState(false);

  useEffect(() => {
    void prepareWelcome()
      .then(setIsWelcomeDue, logged('Preparing Welcome'))
      .then(() =>
        fetchApp((fetched) => {
          fetched.startThen(() => setIsShowable(true));
          setWhole(fetched);
        }),
      );
  }, []);

  if (isWelcomeDue && isShowable && !isTouched) setIsWelcomeDue(false);
  return isWelcomeDue ? <EarlyWelcome onTouched={setIsTouched} /> : whole && <whole.AppView />;
}

export const showEntrance = () => registerRootComponent(BrowserEntrance);

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: COLUMN_WIDTH, marginHorizontal: 'auto', backgroundColor: DARK.page },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
