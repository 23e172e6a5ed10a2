import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';

const renderLearnTab = async (actions = []) => {
  await seedStorage(actions);
  await renderApp();
  await openTab('Learn');
};

const FINISH_FIRST_LESSON = { type: 'lessonQuizFinished', lessonId: 1, correctCount: 4 };

describe('Learn tab', () => {
  it('lists 10 lessons', async () => {
    await renderLearnTab();
    expect(screen.getAllByRole('button', { name: /^Lesson \d+:/ })).toHaveLength(10);
  });

  it('marks a finished lesson as complete, with its best quiz score', async () => {
    await renderLearnTab([FINISH_FIRST_LESSON]);
    const name = 'Lesson 1: Meet the cube. Complete. Quiz score 4 of 5';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('highlights only the next lesson', async () => {
    await renderLearnTab([FINISH_FIRST_LESSON]);
    expect(screen.getByRole('button', { name: /Up next/ })).toHaveAccessibleName(/^Lesson 2:/);
  });

  it('opens a later lesson before the earlier ones are complete', async () => {
    await renderLearnTab();
    await pressButton(/^Lesson 9:/);
    expect(screen.getByRole('heading', { name: 'Find the headlights' })).toBeOnTheScreen();
  });
});
