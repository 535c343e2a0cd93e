import { startActionListener } from './actions';
import { startQueryCache } from './cache';
import { startCompletionSync } from './completionSync';
import { startContactRecovery } from './contactFlow';
import { startCounterListener } from './counters';
import { startEventNoticeListener } from './events';
import { startFeedSync } from './feedSync';
import { startFriendsListener } from './friends';
import { startInstantAlertsManager } from './instantAlerts';
import { startLetterListener } from './letters';
import { startFollowerPrompt } from './notificationPermission';
import { startOpenedReporter } from './notificationPresses';
import { startMyOfficialsSync } from './officials';
import { startDecisionNoticeListener } from './ownPublishers';
import { startPromptCleanup } from './promptCleanup';
import { startPushReceiver } from './pushReceiver';
import { startReachabilityMonitor } from './reachability';
import { startSocketManager } from './socketManager';
import { startSubscriptionSender } from './subscriptions';

/**
 * Tasks that run while a user is signed in, with or without a screen. Each takes
 * the runtime and returns the functions that stop it. The socket starts last,
 * once its listeners are in place.
 */
export const SESSION_TASKS = [
  startQueryCache,
  startReachabilityMonitor,
  startPromptCleanup,
  startPushReceiver,
  startOpenedReporter,
  startFollowerPrompt,
  startInstantAlertsManager,
  startActionListener,
  startCompletionSync,
  startContactRecovery,
  startCounterListener,
  startDecisionNoticeListener,
  startEventNoticeListener,
  startFriendsListener,
  startLetterListener,
  startFeedSync,
  startMyOfficialsSync,
  startSubscriptionSender,
  startSocketManager,
];
