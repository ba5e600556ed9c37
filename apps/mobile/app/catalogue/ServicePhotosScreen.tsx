import { LIMITS, type Service } from '@sales-proposal/core';
import { difference } from 'es-toolkit';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SectionedRow } from '@/components/catalogue/SectionedRow';
import { Photo } from '@/components/images/Photo';
import { UploadNotice } from '@/components/images/UploadNotice';
import { useImagePicker } from '@/components/images/use-image-picker';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopBar } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenHead, ScreenList } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useServiceSearch } from '@/hooks/use-service-search';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { toast, undo } from '@/lib/feedback/toasts';
import { changePhotos, useServices } from '@/stores/catalogue';

const MOST_AT_ONCE = 50;

function NextPhoto({ id, left, onSkip }: { id: string; left: number; onSkip: () => void }) {
  return (
    <Card style={styles.card}>
      <Row gap={14}>
        <Photo id={id} style={styles.next} />
        <Column grow gap={2} style={styles.question}>
          <Text variant="label" role="status">
            {t('servicePhotos.left', { count: left })}
          </Text>
          <Text variant="strong">{t('servicePhotos.question')}</Text>
          <Chip label={t('servicePhotos.skip')} onPress={onSkip} />
        </Column>
      </Row>
    </Card>
  );
}

function PhotosRow({ service: { name, photoIds }, onPress }: { service: Service; onPress: () => unknown }) {
  const held = photoIds.length;
  return (
    <ListRow
      title={name}
      detail={held > 0 ? t('photos.count', { held, most: LIMITS.photos }) : t('servicePhotos.none')}
      haptic="select"
      value={
        <Row gap={4}>
          {photoIds.map((id) => (
            <Photo key={id} id={id} style={styles.held} />
          ))}
        </Row>
      }
      trailing={<Icon name={held < LIMITS.photos ? 'plus' : 'check'} tone="secondary" />}
      style={styles.row}
      onPress={onPress}
    />
  );
}

/** Photos are chosen in one visit to the library and dealt out with a tap each. With none in hand, a tap picks some. */
export function ServicePhotosScreen() {
  const all = useServices();
  const [search, setSearch] = useState('');
  const services = useServiceSearch(
    useMemo(() => all.filter(({ archived }) => !archived), [all]),
    search,
  );
  const [inHand, setInHand] = useState<string[]>([]);
  const { pick, status, isPreparing } = useImagePicker();
  useLeaveGuard(inHand.length > 0 || isPreparing);
  const [next] = inHand;
  const putDown = (ids: string[]) => setInHand((held) => difference(held, ids));

  async function give({ id, name, photoIds }: Service) {
    const room = LIMITS.photos - photoIds.length;
    if (room === 0) return toast(t('servicePhotos.full', { name, most: LIMITS.photos }), { kind: 'info' });
    const given = next ? [next] : await pick(room);
    if (given.length === 0) return;
    await changePhotos(id, (held) => [...held, ...given]);
    putDown(given);
    const takeBack = async () => {
      await changePhotos(id, (held) => difference(held, given));
      setInHand((held) => [...given, ...held]);
    };
    toast(t('servicePhotos.added', { name }), undo(takeBack));
  }
  const { run: giveOnce } = useSingleFlight(give);

  const choose = () => pick(MOST_AT_ONCE, (id) => setInHand((held) => [...held, id]));

  return (
    <Screen
      footer={
        !next && (
          <PillButton
            icon="image"
            label={t('servicePhotos.choose')}
            disabled={isPreparing}
            onPress={choose}
          />
        )
      }
    >
      <TopBar title={t('servicePhotos.title')} />
      <ScreenHead>
        {next ? (
          <NextPhoto id={next} left={inHand.length} onSkip={() => putDown([next])} />
        ) : (
          <>
            <Text tone="secondary">{t('servicePhotos.intro')}</Text>
            <UploadNotice />
          </>
        )}
        {status}
        <SearchField label={t('catalogue.search')} value={search} onChangeText={setSearch} />
      </ScreenHead>
      <ScreenList
        data={services}
        resultsFor={search}
        renderItem={({ item, index }) => (
          <SectionedRow services={services} index={index}>
            <PhotosRow service={item} onPress={() => giveOnce(item)} />
          </SectionedRow>
        )}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('catalogue.noMatch')} text={t('catalogue.noMatchText')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  next: { width: 112, height: 112 },
  question: { alignItems: 'flex-start' },
  row: { paddingHorizontal: GUTTER, minHeight: 60 },
  held: { width: 36, height: 36, borderRadius: 8 },
});
