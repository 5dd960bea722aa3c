import {
  createReportSchema,
  findReportRangeViolation,
  REPORT_TYPES,
} from '@vouchline/domain/reports';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { getPresetRange, RANGE_PRESETS } from './reportRange';

/** `input` is the input of `createReport`. `preset` is null once a date has been picked. */
export function useReportForm() {
  const today = useToday();
  const [type, setType] = useState(REPORT_TYPES[0]);
  const [selection, setSelection] = useState({ preset: RANGE_PRESETS[0] });
  const { preset } = selection;
  const range = preset ? getPresetRange(preset, today) : selection.range;
  const input = { type, ...range };
  const schemaViolation = createReportSchema.safeParse(input).error?.issues[0].message;

  return {
    input,
    preset,
    today,
    violation: schemaViolation ?? findReportRangeViolation(range),
    setType,
    setPreset: (nextPreset) => setSelection({ preset: nextPreset }),
    setDate: (field, date) => setSelection({ preset: null, range: { ...range, [field]: date } }),
  };
}
