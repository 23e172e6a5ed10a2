import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Section from '../../components/Section';
import { tw } from '../../utils/tw';
import DetailRow from './DetailRow';

const FILE_KINDS_BY_TIMER = {
  csTimer: 'Export to file, or CSV',
  'Twisty Timer': 'Backup or external',
  CubeTime: 'JSON or CSV',
};

const ImportSources = () => (
  <Section title="Import">
    <Card style={tw`gap-2.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon="timer-plus-outline" />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="heading">Bring your times</AppText>
          <AppText variant="caption" color="muted">
            Export them from your timer, then choose that file.
          </AppText>
        </View>
      </View>
      {Object.entries(FILE_KINDS_BY_TIMER).map(([timerName, fileKinds]) => (
        <DetailRow key={timerName} label={timerName} value={fileKinds} />
      ))}
    </Card>
  </Section>
);

export default ImportSources;
