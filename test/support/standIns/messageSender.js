/** A MessageSender that records messages, or refuses them when `isRefusing`. */
export function createRecordingMessageSender() {
  const sender = {
    sentMessages: [],
    refusedMessages: [],
    isRefusing: false,
    async send(channel, to, body) {
      if (sender.isRefusing) {
        sender.refusedMessages.push({ channel, to, body });
        throw new Error('MessageSender is set to refuse');
      }
      sender.sentMessages.push({ channel, to, body });
    },
  };
  return sender;
}
