import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useActions } from '../../../context/StoreContext';
import { countSecondsUntil } from '../../../domain/focus/countdown';
import { BREAK_SECONDS } from '../../../domain/focus/focusBreak';
import { Countdown } from './Countdown';
import { RunningLayout } from './RunningLayout';

export const BreakView = ({ focusBreak: { endsAt } }) => {
  const { t } = useTranslation();
  const { endBreak } = useActions();
  return (
    <RunningLayout
      message={t('focus.breakMessage')}
      countdown={
        <Countdown
          endsAt={endsAt}
          getSeconds={now => countSecondsUntil(endsAt, now)}
          totalSeconds={BREAK_SECONDS}
          caption={t('focus.break')}
          tone="primary"
        />
      }
    >
      <Button
        icon={faForwardStep}
        label={t('focus.endBreak')}
        variant="quiet"
        className="grow"
        onPress={endBreak}
      />
    </RunningLayout>
  );
};
