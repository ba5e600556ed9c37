import { CENTRE, type Focus } from '@sales-proposal/core';
import { Image } from 'expo-image';
import { memo, startTransition, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { FillingLine } from '@/components/ui/ProgressBar';
import { RADIUS } from '@/constants/theme';
import { useImage, useUpload } from '@/hooks/images';
import { usePalette } from '@/hooks/use-palette';
import type { CopySize } from '@/lib/images/copies';
import { useUploadProgress } from '@/lib/images/uploads';

interface Props {
  /** Null draws the empty frame. */
  id: string | null;
  size?: CopySize;
  /** The point that stays in sight when the frame crops the photo. */
  focus?: Focus;
  /** Marks a photo that is not on the server yet. */
  showsUpload?: boolean;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
}

function UploadMark({ id }: { id: string }) {
  const upload = useUpload(id);
  const sent = useUploadProgress((progress) => progress[id]);
  const { card: backgroundColor } = usePalette();
  if (!upload) return null;
  return (
    <>
      <View style={[styles.mark, { backgroundColor }]}>
        <Icon
          name={upload.refusal ? 'alert-circle' : 'upload-cloud'}
          tone={upload.refusal ? 'error' : 'text'}
          size={13}
        />
      </View>
      {sent !== undefined && <FillingLine fraction={sent} style={styles.progress} />}
    </>
  );
}

/** An image by its id, filling its frame. The row or button around it gives it a name. */
export const Photo = memo(function Photo({ id, size, focus = CENTRE, showsUpload, style }: Props) {
  const image = useImage(id, size);
  const { control: backgroundColor } = usePalette();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {image && (
        <Image
          source={image.uri}
          recyclingKey={id}
          cachePolicy="none"
          alt=""
          contentPosition={{ left: `${focus.x * 100}%`, top: `${focus.y * 100}%` }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {image === null && <Icon name="image" tone="secondary" />}
      {showsUpload && id && <UploadMark id={id} />}
    </View>
  );
});

const SETTLED_MS = 150;

/** For a long list, whose rows change at every keystroke and fly past in a scroll: a photo loads once its row stays. */
export function ListPhoto({ id, style }: Pick<Props, 'id' | 'style'>) {
  const [settled, setSettled] = useState<string | null>();
  const { control: backgroundColor } = usePalette();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(id)), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return settled === id ? (
    <Photo id={id} style={style} />
  ) : (
    <View style={[styles.frame, { backgroundColor }, style]} />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  mark: { position: 'absolute', top: 4, right: 4, padding: 4, borderRadius: RADIUS.pill },
  progress: { position: 'absolute', left: 8, right: 8, bottom: 7 },
});
