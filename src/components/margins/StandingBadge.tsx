import type { Standing } from '@brunoise/core/margins/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/tokens';

export const STANDING_LOOKS: Record<Standing, { tone: Tone; icon?: IconName }> = {
  below_target: { tone: 'bad', icon: 'arrow-down' },
  incomplete: { tone: 'pending', icon: 'alert-circle' },
  no_price: { tone: 'muted' },
  on_target: { tone: 'good', icon: 'checkmark' },
};

export function StandingBadge({
  standing,
  label,
}: {
  standing: Standing;
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge {...STANDING_LOOKS[standing]} label={label ?? t(`margins.standings.${standing}`)} />
  );
}
