import { useState } from 'react';

import { SOURCES } from '../../advice/library.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import useApp from '../../hooks/useApp.js';

export default function Sources({ codes }) {
  const { services, toasts } = useApp();
  const [isOpen, setIsOpen] = useState(false);
  const sources = isOpen ? codes.map((code) => SOURCES.get(code)) : [];
  return (
    <Card>
      <Row
        icon="book-open-outline"
        title="Sources"
        aria-expanded={isOpen}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {sources.map(({ code, title, url }) => (
        <Row
          key={code}
          role="link"
          title={title}
          endIcon="open-in-new"
          divided
          onPress={() => services.device.openLink(url).catch(toasts.showFailure)}
        />
      ))}
    </Card>
  );
}
