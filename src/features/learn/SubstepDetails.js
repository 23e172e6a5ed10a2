import { memo } from 'react';
import NotationText from '../../components/NotationText';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SubstepDiagram from './SubstepDiagram';

const Paragraphs = ({ texts }) => texts.map((text) => <NotationText key={text} text={text} />);

const SubstepDetails = ({ substep }) => (
  <>
    <SubstepDiagram substep={substep} />
    <Section title="How it works">
      <Paragraphs texts={substep.explanation} />
    </Section>
    <Notice icon="lightbulb-on-outline" title={substep.tips.length === 1 ? 'Tip' : 'Tips'}>
      <Paragraphs texts={substep.tips} />
    </Notice>
    <Notice tone="danger" title="Common mistake">
      <Paragraphs texts={substep.mistakes} />
    </Notice>
  </>
);

export default memo(SubstepDetails);
