import { REPORT_TYPES } from '@vouchline/domain/reports';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { DateField } from './DateField';
import { REPORT_ICONS } from './reportAppearance';
import { RANGE_PRESETS } from './reportRange';

const RANGE_FIELDS = ['from', 'to'];

function ReportTypeRow({ type, isSelected, onPress }) {
  const { t } = useTranslation('reports');
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={REPORT_ICONS[type]}
      tone={isSelected ? 'primary' : 'neutral'}
      title={t(`types.${type}.title`)}
      subtitle={t(`types.${type}.description`)}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={22}
          color={isSelected ? 'primary' : 'fieldBorder'}
        />
      }
      onPress={onPress}
    />
  );
}

/** `form` is the result of useReportForm. */
export function ReportForm({ form }) {
  const { t } = useTranslation('reports');

  return (
    <>
      <SectionLabel>{t('form.period')}</SectionLabel>
      <ChipRow>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`presets.${preset}`)}
            isSelected={preset === form.preset}
            onPress={() => form.setPreset(preset)}
          />
        ))}
      </ChipRow>
      <Row isWrapping gap="md" align="stretch">
        {RANGE_FIELDS.map((field) => (
          <DateField
            key={field}
            label={t(`form.${field}`)}
            date={form.input[field]}
            maxDate={form.today}
            isInvalid={Boolean(form.violation)}
            onChange={(date) => form.setDate(field, date)}
          />
        ))}
      </Row>
      <SectionLabel>{t('form.type')}</SectionLabel>
      <RowGroup>
        {REPORT_TYPES.map((type) => (
          <ReportTypeRow
            key={type}
            type={type}
            isSelected={type === form.input.type}
            onPress={() => form.setType(type)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondary">
        {t('form.hint')}
      </Text>
    </>
  );
}
