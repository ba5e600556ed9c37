import { t } from 'i18next';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { showMenu } from '@/components/sheets/menu';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Photo } from './Photo';
import { UploadNotice } from './UploadNotice';
import { useImagePicker } from './use-image-picker';

interface Props {
  label: string;
  hint?: string;
  ids: string[];
  most: number;
  onChange: (ids: string[]) => unknown;
}

/** A field of up to `most` photos, in order. Each tile offers to move, replace or remove its photo. */
export function PhotoPicker({ label, hint, ids, most, onChange }: Props) {
  const { secondary: borderColor } = usePalette();
  const { pick, status, isPreparing } = useImagePicker();
  // Photos take a while to prepare, and the others may be changed meanwhile.
  const latest = useRef({ ids, onChange });
  useLayoutEffect(() => void (latest.current = { ids, onChange }));
  function change(edit: (held: string[]) => string[]) {
    latest.current.ids = edit(latest.current.ids);
    return latest.current.onChange(latest.current.ids);
  }
  const addLabel = t(most === 1 ? 'photos.addOne' : 'photos.add');

  const add = () => pick(most - ids.length, (added) => change((held) => [...held, added].slice(0, most)));
  const replace = (id: string) =>
    pick(1, (added) => change((held) => held.map((each) => (each === id ? added : each))));

  function openMenu(id: string, index: number) {
    const without = (held: string[]) => held.filter((each) => each !== id);
    const moveTo = (place: number) => () =>
      change((held) => [...without(held).slice(0, place), id, ...without(held).slice(place)]);
    return showMenu({ title: most === 1 ? label : t('photos.photo', { number: index + 1 }) }, [
      index > 0 && { icon: 'star', label: t('photos.moveFirst'), onPress: moveTo(0) },
      index > 1 && { icon: 'arrow-left', label: t('photos.moveEarlier'), onPress: moveTo(index - 1) },
      index < ids.length - 1 && {
        icon: 'arrow-right',
        label: t('photos.moveLater'),
        onPress: moveTo(index + 1),
      },
      { icon: 'refresh-cw', label: t('photos.replace'), onPress: () => replace(id) },
      { icon: 'trash-2', label: t('photos.remove'), destructive: true, onPress: () => change(without) },
    ]);
  }

  return (
    <Column gap={6} role="group" aria-label={label}>
      <Row spread>
        <Text variant="label">{label}</Text>
        {most > 1 && ids.length > 0 && (
          <Text variant="label" style={styles.count}>
            {t('photos.count', { held: ids.length, most })}
          </Text>
        )}
      </Row>
      <Row gap={0} wrap style={styles.tiles}>
        {ids.map((id, index) => (
          <Touchable
            key={id}
            aria-label={t('photos.photo', { number: index + 1 })}
            haptic="select"
            style={styles.place}
            onPress={() => openMenu(id, index)}
          >
            <Photo id={id} showsUpload style={styles.square} />
          </Touchable>
        ))}
        {ids.length < most && (
          <Touchable
            aria-label={addLabel}
            haptic="select"
            disabled={isPreparing}
            style={ids.length > 0 ? styles.place : styles.wholeRow}
            onPress={add}
          >
            <View style={[styles.add, ids.length > 0 && styles.square, { borderColor }]}>
              <Icon name={ids.length > 0 ? 'plus' : 'image'} />
              {ids.length === 0 && <Text variant="control">{addLabel}</Text>}
            </View>
          </Touchable>
        )}
      </Row>
      {hint && <Text variant="small">{hint}</Text>}
      {status}
      <UploadNotice among={ids} />
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  tiles: { margin: -3 },
  place: { width: '25%', padding: 3 },
  wholeRow: { width: '100%', padding: 3 },
  square: { aspectRatio: 1 },
  add: {
    minHeight: 48,
    flexDirection: 'row',
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
