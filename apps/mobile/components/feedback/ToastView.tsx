import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { FadingIn } from '@/components/ui/motion';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, HERO_GRADIENT, ON_HERO, RADIUS, RAISED_SHADOW } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { closeToast, type Toast } from '@/lib/feedback/toasts';
import { Confetti } from './Confetti';

const LOOKS = {
  success: { name: 'check-circle', tone: 'authorised' },
  celebration: { name: 'award', tone: 'authorised', size: 26 },
  error: { name: 'alert-circle', tone: 'error' },
  waiting: { name: 'clock', tone: 'expired' },
  info: { name: 'info', tone: 'viewed' },
  standing: { name: 'info', tone: 'viewed' },
} as const;

const PALETTE = { ...ON_HERO, control: '#4A4946' };

export function ToastView({ id, message, kind, action }: Toast) {
  return (
    <View style={styles.place}>
      <PaletteContext value={PALETTE}>
        {kind === 'celebration' && <Confetti />}
        <FadingIn style={styles.toast}>
          <Row grow gap={10} role="alert" style={styles.message}>
            <Icon {...LOOKS[kind]} />
            <Text variant="control" numberOfLines={6}>
              {message}
            </Text>
          </Row>
          {action && (
            <Chip
              label={action.label}
              onPress={() => {
                closeToast(id);
                return action.onPress();
              }}
            />
          )}
          {kind === 'standing' && (
            <IconButton kind="bare" icon="x" label={t('common.close')} onPress={() => closeToast(id)} />
          )}
        </FadingIn>
      </PaletteContext>
    </View>
  );
}

// Over a sheet, taps pass through all but the buttons.
const styles = StyleSheet.create({
  place: { marginHorizontal: GUTTER, marginVertical: 8, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: HERO_GRADIENT[0],
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: 15, pointerEvents: 'none' },
});
