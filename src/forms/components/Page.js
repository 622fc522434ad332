import Frame from '../../components/Frame.js';
import SyncBanner from './SyncBanner.js';
import ToastSlot from './ToastSlot.js';

/** A `Frame` with the two things that every screen shows: the sync banner and the toast. */
export default function Page({ header, footer, children }) {
  return (
    <Frame
      header={
        <>
          {header}
          <SyncBanner />
        </>
      }
      footer={footer}
      toast={<ToastSlot isLowest={!footer} />}
    >
      {children}
    </Frame>
  );
}
