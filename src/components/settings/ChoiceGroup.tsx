import type { ReactElement } from 'react';
import { Card } from '../basics/Card';
import { type Choice, RadioRow } from '../basics/RadioRow';
import { SectionTitle } from '../basics/SectionTitle';

interface ChoiceGroupProps<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => unknown;
}

export function ChoiceGroup<Value extends string>({
  title,
  choices,
  chosen,
  onChoose,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card flush role="radiogroup" aria-label={title}>
        {choices.map(({ value, label }) => (
          <RadioRow key={value} label={label} checked={value === chosen} onPress={() => onChoose(value)} />
        ))}
      </Card>
    </>
  );
}
