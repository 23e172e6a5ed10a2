export const QUIZ_CATEGORY_BY_ID = {
  notation: {
    title: 'Notation',
    description: 'Read every move',
    icon: 'alpha-r-box-outline',
    color: 'primary',
  },
  algorithm_names: {
    title: 'Algorithm Names',
    description: 'Sune to Z-perm',
    icon: 'tag-text-outline',
    color: 'info',
  },
  concepts: {
    title: 'Concepts',
    description: 'Why it all works',
    icon: 'lightbulb-on-outline',
    color: 'success',
  },
  cube_pieces: {
    title: 'Cube Pieces',
    description: 'What goes where',
    icon: 'cube-outline',
    color: 'streak',
  },
  sequence_match: {
    title: 'Sequence Match',
    description: 'Name the turns',
    icon: 'play-box-outline',
    color: 'info',
  },
  mistakes: {
    title: 'Mistakes',
    description: 'Spot and fix slips',
    icon: 'wrench-outline',
    color: 'danger',
  },
  next_step: {
    title: 'Next Step',
    description: 'What to turn now',
    icon: 'sign-direction',
    color: 'success',
  },
};
