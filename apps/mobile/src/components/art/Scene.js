import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';
import FollicularDark from '../../../assets/scenes/follicular-dark.svg';
import FollicularLight from '../../../assets/scenes/follicular-light.svg';
import LutealDark from '../../../assets/scenes/luteal-dark.svg';
import LutealLight from '../../../assets/scenes/luteal-light.svg';
import MenstrualDark from '../../../assets/scenes/menstrual-dark.svg';
import MenstrualLight from '../../../assets/scenes/menstrual-light.svg';
import OvulatoryDark from '../../../assets/scenes/ovulatory-dark.svg';
import OvulatoryLight from '../../../assets/scenes/ovulatory-light.svg';
import { useTheme } from '../../hooks/useTheme.js';

const DRAWINGS = {
  menstrual: { light: MenstrualLight, dark: MenstrualDark },
  follicular: { light: FollicularLight, dark: FollicularDark },
  ovulatory: { light: OvulatoryLight, dark: OvulatoryDark },
  luteal: { light: LutealLight, dark: LutealDark },
};

/** The phase's landscape behind `children`, cropped from the bottom centre to fill `style`. */
export function Scene({ phase, style, children, ...viewProps }) {
  const { scheme } = useTheme();
  // assets/scenes/.svgrrc derives the sky gradient's id from this, so no two drawings share one.
  const drawingId = `${useId().replace(/\W/g, '')}-${phase}`;
  const Drawing = DRAWINGS[phase ?? 'follicular'][scheme];

  return (
    <View style={[styles.frame, style]} {...viewProps}>
      <LayoutAnimationConfig skipEntering skipExiting>
        <Animated.View
          key={phase}
          entering={FadeIn}
          exiting={FadeOut}
          style={StyleSheet.absoluteFill}
          aria-hidden
        >
          <Drawing id={drawingId} width="100%" height="100%" />
        </Animated.View>
      </LayoutAnimationConfig>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
