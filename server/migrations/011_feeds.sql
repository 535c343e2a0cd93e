CREATE INDEX actions_in_for_you ON actions (publisher_id, published_at, id)
  WHERE state IN ('published', 'closed');

CREATE INDEX completions_in_community ON completions (public_shown_at, participant_id)
  WHERE visibility = 'public' AND public_shown_at IS NOT NULL;

CREATE INDEX completions_in_friends_feed ON completions (user_id, friends_shown_at, participant_id)
  INCLUDE (action_id, id)
  WHERE visibility IN ('public', 'friends') AND friends_shown_at IS NOT NULL;

CREATE INDEX participants_by_time ON participants (created_at) INCLUDE (action_id);

CREATE INDEX friends_by_requester ON friendships (requester_id, addressee_id) WHERE status = 'accepted';
CREATE INDEX friends_by_addressee ON friendships (addressee_id, requester_id) WHERE status = 'accepted';
