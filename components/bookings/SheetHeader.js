import { IconTile } from '../IconTile';
import { TitleRow } from './TitleRow';

/** A sheet's icon, heading, subtitle and optional `badge`. */
export function SheetHeader({ icon, tone, title, subtitle, badge }) {
  const variant = title.length > 18 ? 'heading' : 'title';
  return (
    <TitleRow
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={title}
      titleProps={{ role: 'heading', variant, maxFontSizeMultiplier: 1.3 }}
      subtitle={subtitle}
      badge={badge}
    />
  );
}
