const MAX_MESSAGE_COUNT = 2000;

/** Stores the server's outgoing messages: `channel` is `sms`, `email` or `push`. */
export function createInbox() {
  const messages = [];

  function addMessage(message) {
    messages.push({ ...message, receivedAt: new Date() });
    if (messages.length > MAX_MESSAGE_COUNT) messages.shift();
  }

  /** Returns the matching messages, oldest first. */
  function listMessages({ channel, to } = {}) {
    return messages
      .filter((message) => !channel || message.channel === channel)
      .filter((message) => !to || message.to.toLowerCase() === to.toLowerCase());
  }

  return { addMessage, listMessages };
}
