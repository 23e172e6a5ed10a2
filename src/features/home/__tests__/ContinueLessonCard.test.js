import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { LESSONS } from '../../../domain/lessons';

describe('ContinueLessonCard', () => {
  it('starts lesson 1 on a fresh install', async () => {
    await renderApp();
    await pressButton(/^Start lesson 1:/);
    expect(screen.getByRole('heading', { name: 'Faces and layers' })).toBeOnTheScreen();
  });

  it('resumes at the saved sub-step', async () => {
    await seedStorage([{ type: 'substepOpened', lessonId: 3, substepIndex: 4 }]);
    await renderApp();
    await pressButton('Continue lesson 3: The daisy. Page 5 of 7');
    expect(screen.getByRole('heading', { name: 'A flipped petal' })).toBeOnTheScreen();
  });

  it('opens Learn when all lessons are complete', async () => {
    await seedStorage(
      LESSONS.map(({ id }) => ({ type: 'lessonQuizFinished', lessonId: id, correctCount: 5 })),
    );
    await renderApp();
    await pressButton('All lessons complete');
    expect(screen.getByText('10 of 10 lessons complete')).toBeOnTheScreen();
  });
});
