import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { PAGE_MARGIN, SPACE } from '../../styles/layout';
import { Card } from '../basics/Card';
import { type Choice, RadioRow } from '../basics/RadioRow';
import { SectionTitle } from '../basics/SectionTitle';

const LEAST_TILE_WIDTH = 92;

interface ChoiceGroupProps<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => unknown;
  /** Shows the choices as pictures side by side, where all of them fit one line. */
  Preview?: (props: { value: Value; chosen: boolean }) => ReactElement;
}

export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>): ReactElement {
  const { title, choices, chosen, onChoose, Preview } = props;
  const tileWidth = (useWindowDimensions().width - 2 * PAGE_MARGIN) / choices.length;
  const tiled = tileWidth >= LEAST_TILE_WIDTH * useTextScale() && Preview !== undefined;
  const group = { role: 'radiogroup', 'aria-label': title } as const;
  const radios = choices.map(({ value, label }) => (
    <RadioRow
      key={value}
      label={label}
      checked={value === chosen}
      onPress={() => onChoose(value)}
      preview={tiled && <Preview value={value} chosen={value === chosen} />}
    />
  ));
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {tiled ? (
        <View {...group} style={styles.tiles}>
          {radios}
        </View>
      ) : (
        <Card {...group} flush>
          {radios}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', margin: -SPACE.xs } });
