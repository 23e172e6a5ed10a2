import LearnScreen from './LearnScreen';
import LessonScreen from './LessonScreen';

export const LEARN_ROUTES = [
  { name: 'Learn', component: LearnScreen, tab: { label: 'Learn', icon: 'school' } },
  { name: 'Lesson', component: LessonScreen },
];
