module.exports = {
  theme: {
    colors: {
      transparent: 'transparent',
      background: '#121316',
      surface: '#1E2026',
      raised: '#2A2D35',
      border: '#2A2D35',
      scrim: '#000000',
      foreground: '#F5F6F8',
      muted: '#A6ACB8',
      primary: '#FFD23F',
      success: '#3DDC84',
      danger: '#FF7070',
      info: '#6AA9FF',
      streak: '#FF9F43',
    },
    fontFamily: {
      regular: ['Inter_400Regular'],
      strong: ['Inter_600SemiBold'],
      display: ['Inter_800ExtraBold'],
      mono: ['JetBrainsMono_600SemiBold'],
    },
  },
};
