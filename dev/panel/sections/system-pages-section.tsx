import { Section } from '../controls';
import { usePhoneState } from '../use-preview';

const VISIBLE_PAGE_COUNT = 3;

export function SystemPagesSection() {
  const { openedPages, clipboard, sharedImageCount } = usePhoneState();
  const latestPages = openedPages.slice(-VISIBLE_PAGE_COUNT).reverse();

  return (
    <Section title="Handed to Android">
      <dl>
        <dt>Opened pages</dt>
        <dd>{latestPages.join(', ') || 'None'}</dd>
        <dt>Clipboard</dt>
        <dd title={clipboard?.text}>{clipboard?.text ?? 'Empty'}</dd>
        <dt>Shared images</dt>
        <dd>{sharedImageCount}</dd>
      </dl>
    </Section>
  );
}
