import Body from './Body.js';
import EmptyState from './EmptyState.js';
import Frame from './Frame.js';
import Header from './Header.js';

/** A whole screen for when the app itself cannot go on. It needs neither store nor navigator. */
export default function DeadEnd({ text, ...props }) {
  return (
    <Frame header={<Header title="Forewhisker" />}>
      <Body>
        <EmptyState
          text={`${text} If you are worried about your cat, phone your vet.`}
          {...props}
        />
      </Body>
    </Frame>
  );
}
