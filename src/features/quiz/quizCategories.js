export const QUIZ_CATEGORY_BY_ID = {
  notation: {
    title: 'Notation',
    description: 'Read any move at a glance',
    icon: 'alpha-r-box-outline',
    color: 'primary',
  },
  algorithm_names: {
    title: 'Algorithm Names',
    description: 'Tell a Sune from a T-perm',
    icon: 'tag-text-outline',
    color: 'info',
  },
  concepts: {
    title: 'Concepts',
    description: 'Why the method works',
    icon: 'lightbulb-on-outline',
    color: 'success',
  },
  cube_pieces: {
    title: 'Cube Pieces',
    description: 'Centres, edges and corners',
    icon: 'cube-outline',
    color: 'streak',
  },
  sequence_match: {
    title: 'Sequence Match',
    description: 'Name the moves you see',
    icon: 'play-box-outline',
    color: 'info',
  },
  mistakes: {
    title: 'Mistakes',
    description: 'Spot the slip and fix it',
    icon: 'wrench-outline',
    color: 'danger',
  },
  next_step: {
    title: 'Next Step',
    description: 'Choose what to turn now',
    icon: 'sign-direction',
    color: 'success',
  },
};
