import { themes } from '@diwan/contract/account';
import type { Locale } from '@diwan/contract/wording';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/kit/Avatars';
import { Button } from '@/components/kit/Button';
import { ChoiceChips, Tag, type Choice } from '@/components/kit/Chip';
import { Row } from '@/components/kit/Row';
import { Screen } from '@/components/kit/Screen';
import { Toggle } from '@/components/kit/Toggle';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useSettings } from '@/hooks/settings/useSettings';
import { t } from '@/locales';

// Each language is named in itself, for someone who cannot read the other.
const languages: Choice<Locale>[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export default function SettingsScreen(): ReactElement {
  const { me, look, choose, alertToggles, signOut } = useSettings();
  return (
    <Screen title={t('settings.title')}>
      <ScrollView>
        <View className="pb-2">
          <Row
            leading={<Avatar name={me.name} />}
            title={me.name}
            note={me.email}
            trailing={<Tag tone="secondary" label={t(`common.roles.${me.role}`)} />}
          />
          {me.can.manage_users && (
            <Row
              icon={Users}
              title={t('users.title')}
              chevron
              onPress={() => router.push('/users')}
            />
          )}
        </View>
        <SettingsGroup choice title={t('settings.language')} hint={t('settings.languageHint')}>
          <ChoiceChips
            choices={languages}
            value={look.locale}
            onChange={(locale) => choose({ locale })}
          />
        </SettingsGroup>
        <SettingsGroup choice title={t('settings.theme')}>
          <ChoiceChips
            choices={themes.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={look.theme}
            onChange={(theme) => choose({ theme })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.alertsAbout')}>
          {alertToggles.map((toggle) => (
            <Toggle key={toggle.label} {...toggle} />
          ))}
        </SettingsGroup>
        <View className="p-3">
          <Button kind="danger" icon={LogOut} label={t('settings.signOut')} onPress={signOut} />
        </View>
      </ScrollView>
    </Screen>
  );
}
