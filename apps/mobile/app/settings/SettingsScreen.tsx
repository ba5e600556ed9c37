import { t } from 'i18next';
import { showDeletionSheet } from '@/components/account/DeletionSheet';
import { showExportSheet } from '@/components/account/ExportSheet';
import { showPasswordSheet } from '@/components/account/PasswordSheet';
import { showRecoveryCodeSheet } from '@/components/account/RecoveryCodeSheet';
import { NotificationsBanner } from '@/components/dashboard/NotificationsBanner';
import { NextNumberRow } from '@/components/proposal/NextNumber';
import { confirm } from '@/components/sheets/confirm';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { LargeTitle } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LANGUAGES } from '@/constants/languages';
import { useStack } from '@/hooks/use-stack';
import { useProvider } from '@/stores/account';
import { saveBrand } from '@/stores/brand';
import { chooseLanguage, type LanguageChoice, useLanguage } from '@/stores/language';
import { askToNotify } from '@/stores/notifications';
import { holdsUnsentWork, signOut, useSession } from '@/stores/session';

export function SettingsScreen() {
  const navigation = useStack();
  const { businessName, notifyOnEvents } = useProvider();
  const email = useSession((session) => session.email);
  const language = useLanguage((state) => state.choice);

  async function setNotifications(on: boolean) {
    await saveBrand({ notifyOnEvents: on });
    if (on) await askToNotify();
  }

  async function leave() {
    const question = {
      title: t('settings.signOutTitle'),
      text: t('settings.signOutText'),
      yes: t('settings.signOut'),
    };
    if (!(await holdsUnsentWork()) || (await confirm(question))) await signOut();
  }

  return (
    <Screen>
      <LargeTitle overline={businessName} title={t('settings.title')} />
      <ScreenScroll>
        <SyncNotice />
        <RowsCard>
          <ListRow
            title={t('brand.title')}
            detail={t('settings.brandHint')}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate('Brand')}
          />
          <NextNumberRow />
          <SwitchRow
            label={t('settings.notifications')}
            hint={t('settings.notificationsHint')}
            value={notifyOnEvents}
            onChange={setNotifications}
          />
        </RowsCard>
        <NotificationsBanner mayAsk />
        <ChoiceChips<LanguageChoice>
          label={t('settings.language')}
          options={[{ value: 'device', label: t('settings.automatic') }, ...LANGUAGES]}
          value={language}
          onChange={chooseLanguage}
        />
        <Section title={t('settings.account')}>
          <RowsCard>
            <ListRow
              title={t('password.change')}
              trailing={<Icon name="lock" />}
              onPress={showPasswordSheet}
            />
            <ListRow
              title={t('recoveryCode.title')}
              detail={t('recoveryCode.hint')}
              trailing={<Icon name="key" />}
              onPress={showRecoveryCodeSheet}
            />
            <ListRow
              title={t('accountExport.title')}
              detail={t('accountExport.hint')}
              trailing={<Icon name="download" />}
              onPress={showExportSheet}
            />
            <ListRow
              title={t('settings.signOut')}
              detail={email}
              trailing={<Icon name="log-out" />}
              onPress={leave}
            />
            <ListRow
              title={t('settings.delete')}
              tone="error"
              trailing={<Icon name="trash-2" tone="error" />}
              onPress={showDeletionSheet}
            />
          </RowsCard>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
