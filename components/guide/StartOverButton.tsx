import { useTranslation } from 'react-i18next';
import { useGuideChoice } from '../../hooks/guide/useGuide';
import { useConfirm } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import type { Step } from '../../utils/guide/steps';
import { Button } from '../ui/Button';

type StartOverButtonProps = { steps: Step[]; kind: 'filled' | 'outline' };

export function StartOverButton({ steps, kind }: StartOverButtonProps) {
  const { t } = useTranslation();
  const { guide } = useStores();
  const confirm = useConfirm();
  const { rite } = useGuideChoice();
  const { label, ...question } = t(`guide.startOver.${rite}`, { returnObjects: true });

  async function startOver() {
    const agreed = await confirm({ ...question, destructive: true });
    if (agreed) guide.clear(steps.map((step) => step.key));
  }

  return <Button kind={kind} icon="restart" label={label} onPress={() => void startOver()} />;
}
