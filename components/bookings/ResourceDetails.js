import { useContext, useEffect } from 'react';
import { SheetContext } from '../../context/SheetContext';
import { useBookingFlow } from '../../hooks/useBookingFlow';
import { useResourceOverview } from '../../hooks/useResourceOverview';
import { useSheetView } from '../../hooks/useSheetView';
import { useShowBooking } from '../../hooks/useShowBooking';
import { ResourceFaultActions } from '../faults/ResourceFaultActions';
import { Conflict } from './Conflict';
import { ResourceHeader } from './ResourceHeader';
import { RESOURCE_VIEWS } from './ResourceViews';

/** The content of the Resource sheet: header, one of `RESOURCE_VIEWS`, and the fault actions. */
export function ResourceDetails({ resource, range, store }) {
  const showBookingOnMap = useShowBooking();
  const overview = useResourceOverview(resource, range);
  const view = useSheetView(store, resource, overview);
  const flow = useBookingFlow({
    onBooked: (booking) =>
      booking.resourceId === resource.id ? view.showBooking(booking) : showBookingOnMap(booking),
  });

  const { scrollToTop } = useContext(SheetContext);
  useEffect(() => {
    scrollToTop();
  }, [scrollToTop, view.name, flow.conflict]);

  function chooseOtherTime() {
    view.showFormNear(flow.conflict.range);
    flow.dismissConflict();
  }

  if (flow.conflict) return <Conflict flow={flow} onOtherTime={chooseOtherTime} />;

  const ResourceView = RESOURCE_VIEWS[view.name];
  return (
    <>
      <ResourceHeader resource={resource} status={overview.status} booking={view.booking} />
      <ResourceView resource={resource} range={range} overview={overview} view={view} flow={flow} />
      <ResourceFaultActions resource={resource} />
    </>
  );
}
