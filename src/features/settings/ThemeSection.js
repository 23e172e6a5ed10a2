import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CubeViewer from '../../components/CubeViewer';
import Section from '../../components/Section';
import CUBE_THEMES from '../../content/cubeThemes.json';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { applyNotation, SOLVED_FACELETS } from '../../cube/facelets';
import { canUseTheme } from '../../domain/freeTier';
import { useCubeTheme } from '../../hooks/useCubeTheme';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectSettings } from '../../store/selectors';
import { tw } from '../../utils/tw';
import ThemeOption from './ThemeOption';

// The checkerboard pattern shows all six colors on three faces.
const PREVIEW_FACELETS = applyNotation(SOLVED_FACELETS, 'M2 E2 S2');

const ThemeSection = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isPremium = useIsPremium();
  const activeTheme = useCubeTheme();
  const storedThemeId = useSelector((state) => selectSettings(state).theme);
  const previewTheme = CUBE_THEMES.find(({ id }) => id === storedThemeId) ?? activeTheme;

  // A locked theme is stored too: useCubeTheme applies it as soon as premium is active.
  const selectTheme = (theme) =>
    dispatch({ type: 'settingsChanged', settings: { theme: theme.id } });

  return (
    <Section title="Cube theme">
      <Card style={tw`gap-2 p-2`}>
        <View style={tw`h-36`}>
          <CubeViewer facelets={PREVIEW_FACELETS} theme={previewTheme} />
        </View>
        <View role="radiogroup" aria-label="Cube theme" style={tw`flex-row flex-wrap`}>
          {CUBE_THEMES.map((theme) => (
            <ThemeOption
              key={theme.id}
              theme={theme}
              isSelected={theme.id === previewTheme.id}
              isLocked={!canUseTheme(theme.id, isPremium)}
              onPress={() => selectTheme(theme)}
            />
          ))}
        </View>
        {!canUseTheme(previewTheme.id, isPremium) && (
          <Button
            variant="secondary"
            icon="lock-open-variant-outline"
            label={`Unlock ${previewTheme.name}`}
            onPress={() => navigation.navigate('Upgrade', { reason: 'themes' })}
          />
        )}
      </Card>
    </Section>
  );
};

export default ThemeSection;
