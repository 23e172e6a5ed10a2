import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import BackupRow from './BackupRow';
import PremiumSection from './PremiumSection';
import ResetRow from './ResetRow';
import RestoreRow from './RestoreRow';
import SettingSwitch from './SettingSwitch';
import SpeedSetting from './SpeedSetting';
import ThemeSection from './ThemeSection';

const SettingsScreen = ({ navigation }) => (
  <Screen title="Settings">
    <PremiumSection />
    <ThemeSection />
    <Section title="General">
      <SpeedSetting />
      <SettingSwitch
        settingName="haptics"
        icon="vibrate"
        title="Haptics"
        description="Gentle taps as you play"
      />
    </Section>
    <Section title="Timer">
      <SettingSwitch
        settingName="inspection"
        icon="eye-outline"
        title="Inspection"
        description="15-second countdown first"
      />
      <SettingSwitch
        settingName="randomStateScrambles"
        icon="shuffle-variant"
        title="Random-state scrambles"
        description="As used in competitions"
      />
    </Section>
    <Section title="Your data">
      <ListRow
        icon="swap-vertical"
        title="Import and export"
        description="Move times between timers"
        onPress={() => navigation.navigate('Import')}
      />
      <BackupRow />
      <RestoreRow />
      <ResetRow />
    </Section>
  </Screen>
);

export default SettingsScreen;
