import { reloadAppAsync } from 'expo';
import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import type { Obstacle } from '@/stores/startup';

const ICONS = {
  otherTab: 'copy',
  insecure: 'lock',
  noStorage: 'hard-drive',
  newerData: 'download',
  failed: 'alert-triangle',
} as const;

export function ObstacleScreen({ obstacle }: { obstacle: Obstacle }) {
  return (
    <Screen>
      <ScreenScroll centred>
        <EmptyState
          icon={ICONS[obstacle]}
          title={t(`startup.${obstacle}Title`)}
          text={t(`startup.${obstacle}Text`)}
        >
          {(obstacle === 'failed' || obstacle === 'newerData') && (
            <PillButton label={t('startup.reload')} onPress={() => reloadAppAsync()} />
          )}
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    return this.state.crashed ? <ObstacleScreen obstacle="failed" /> : this.props.children;
  }
}
