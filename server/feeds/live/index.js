import { ANNOUNCEMENTS } from '../../platform/announcements.js';
import { actionStream } from './actionStream.js';
import { additionStream } from './additionStream.js';
import { counterStream } from './counterStream.js';
import { removalStream } from './removalStream.js';
import { createFrameScheduler } from './scheduler.js';
import { trackSubscriptions } from './viewers.js';

/** Turns announcements into frames for this process's sockets. Returns a stop function. */
export function startLiveFeeds(context) {
  const { announcer, io } = context;
  const { enqueueChanges, stop } = createFrameScheduler(context);

  io.on('connection', socket =>
    trackSubscriptions(context, socket, () =>
      enqueueChanges(counterStream, [{ socketId: socket.id }]),
    ),
  );

  announcer.subscribe(ANNOUNCEMENTS.completionChanged, payloads => {
    const visibilityChanges = payloads
      .filter(payload => payload.previousVisibility)
      .map(({ completionId, previousVisibility, relationships }) => ({
        completionId,
        previousVisibility,
        relationships,
      }));
    enqueueChanges(removalStream, visibilityChanges);
    enqueueChanges(additionStream, payloads);
    enqueueChanges(counterStream, payloads);
  });
  announcer.subscribe(ANNOUNCEMENTS.rsvpChanged, payloads =>
    enqueueChanges(additionStream, payloads),
  );
  announcer.subscribe(ANNOUNCEMENTS.rsvpCancelled, payloads =>
    enqueueChanges(removalStream, payloads),
  );
  announcer.subscribe(ANNOUNCEMENTS.userChanged, payloads => {
    const changes = payloads.map(({ userId, isRenamed }) => ({
      authorId: userId,
      isRenamed,
    }));
    enqueueChanges(removalStream, changes);
    // Resending unchanged rows would tell strangers when their author is using the app.
    enqueueChanges(
      additionStream,
      changes.filter(change => change.isRenamed),
    );
  });
  announcer.subscribe(ANNOUNCEMENTS.authorErased, payloads => {
    const changes = payloads.map(erasedAuthor => ({ erasedAuthor }));
    enqueueChanges(removalStream, changes);
  });
  announcer.subscribe(ANNOUNCEMENTS.actionChanged, payloads => {
    enqueueChanges(actionStream, payloads);
    enqueueChanges(removalStream, payloads);
  });
  announcer.subscribe(ANNOUNCEMENTS.eventChanged, payloads =>
    enqueueChanges(removalStream, payloads),
  );
  announcer.subscribe(ANNOUNCEMENTS.relationshipChanged, payloads =>
    enqueueChanges(removalStream, payloads),
  );

  return stop;
}
