import CUBE_THEMES from '../content/cubeThemes.json';
import { useSelector } from '../contexts/StoreContext';
import { FREE_THEME_ID, canUseTheme } from '../domain/freeTier';
import { useIsPremium } from './useIsPremium';

const selectThemeId = (state) => state.profile.theme;

const findTheme = (themeId) => CUBE_THEMES.find(({ id }) => id === themeId);

/** Returns the profile's `{ id, name, colors }` theme, or the free one if it is locked or unknown. */
export const useCubeTheme = () => {
  const theme = findTheme(useSelector(selectThemeId));
  const isPremium = useIsPremium();
  return theme && canUseTheme(theme.id, isPremium) ? theme : findTheme(FREE_THEME_ID);
};
