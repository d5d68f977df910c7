import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ENERGY_LEVELS } from '../../domain/constants.js';
import { ENERGY_LABELS } from '../../domain/labels.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { setEnergy } from '../../store/memberEdits.js';
import { selectTodayEnergy } from '../../store/memberSelectors.js';

const QUESTION = 'How is your energy?';
const ENERGY_DETAILS = {
  low: { icon: 'battery-dead-outline', subtitle: 'Something soft and slow' },
  steady: { icon: 'battery-half-outline', subtitle: 'Something even and unhurried' },
  high: { icon: 'battery-full-outline', subtitle: 'Something with a little more lift' },
};

export function EnergyChip() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const energy = useSelector(selectTodayEnergy);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = energy ? `${ENERGY_LABELS[energy]} energy` : QUESTION;

  function chooseEnergy(level) {
    setIsSheetVisible(false);
    dispatch(setEnergy(level));
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsSheetVisible(true)} style={styles.chip}>
        <Icon name={ENERGY_DETAILS[energy ?? 'steady'].icon} color="link" />
        <Text variant="label" weight="medium" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
      <Sheet isVisible={isSheetVisible} title={QUESTION} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" aria-label="Energy">
          <ListGroup isInset>
            {ENERGY_LEVELS.map(level => (
              <RadioRow
                key={level}
                title={ENERGY_LABELS[level]}
                isSelected={level === energy}
                onPress={() => chooseEnergy(level)}
                {...ENERGY_DETAILS[level]}
              />
            ))}
          </ListGroup>
        </View>
        {energy && (
          <Button label="Leave it open" variant="text" onPress={() => chooseEnergy(null)} />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    ...corners.round,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
