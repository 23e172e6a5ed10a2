import QuizScreen from './QuizScreen';
import QuizSessionScreen from './QuizSessionScreen';

export const QUIZ_ROUTES = [
  { name: 'Quiz', component: QuizScreen, tab: { label: 'Quiz', icon: 'help-circle' } },
  { name: 'QuizSession', component: QuizSessionScreen },
];
