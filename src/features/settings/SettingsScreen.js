import Screen from '../../components/Screen';
import Section from '../../components/Section';
import BackupRow from './BackupRow';
import ResetRow from './ResetRow';
import RestoreRow from './RestoreRow';
import SettingSwitch from './SettingSwitch';
import SpeedSetting from './SpeedSetting';

const SettingsScreen = () => (
  <Screen title="Settings">
    <Section title="General">
      <SpeedSetting />
      <SettingSwitch
        settingName="haptics"
        icon="vibrate"
        title="Haptics"
        description="Gentle taps for the timer, answers and badges"
      />
    </Section>
    <Section title="Timer">
      <SettingSwitch
        settingName="inspection"
        icon="eye-outline"
        title="Inspection"
        description="A 15-second countdown before each solve"
      />
      <SettingSwitch
        settingName="randomStateScrambles"
        icon="shuffle-variant"
        title="Random-state scrambles"
        description="Every position is equally likely, as in competitions"
      />
    </Section>
    <Section title="Your data">
      <BackupRow />
      <RestoreRow />
      <ResetRow />
    </Section>
  </Screen>
);

export default SettingsScreen;
