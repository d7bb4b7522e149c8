import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PRIORITIES } from '../../../constants/app';

export const PriorityField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('editor.priority')} />
      <SegmentedControl
        label={t('editor.priority')}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`priority.${value}`),
        }))}
        value={draft.priority}
        onChange={priority => onChange({ priority })}
      />
    </>
  );
};
