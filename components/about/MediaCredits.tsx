import type { Credit } from '../../utils/media/media';
import { RowGroup } from '../ui/RowGroup';
import { CreditRow } from './CreditRow';

type MediaCreditsProps = { title: string; works: { credit: Credit }[] };

export function MediaCredits({ title, works }: MediaCreditsProps) {
  if (works.length === 0) return null;
  return (
    <RowGroup title={title}>
      {works.map(({ credit }, index) => (
        <CreditRow
          key={index}
          title={credit.title}
          by={`${credit.author} · ${credit.licence}`}
          url={credit.page}
        />
      ))}
    </RowGroup>
  );
}
