import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

const POLL_INTERVAL_MS = 1000;

const Message = ({
  message: { index, recipient, subject, text, code, hasPdf },
}) => (
  <details>
    <summary>
      <strong>{code ? `Code ${code}` : subject}</strong> to {recipient}{' '}
      {hasPdf && (
        <a href={`/mailbox/${index}/fax.pdf`} target="_blank" rel="noreferrer">
          Fax PDF
        </a>
      )}
    </summary>
    <pre>{text}</pre>
  </details>
);

const Mailbox = () => {
  const { data: mailbox } = useQuery({
    queryKey: ['mailbox'],
    queryFn: async () => (await axios.get('/mailbox')).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (!mailbox) {
    return null;
  }

  return (
    <section>
      <h2>Mailbox</h2>
      <label>
        <input
          type="checkbox"
          defaultChecked={mailbox.isRefusingLetters}
          onChange={event =>
            axios.patch('/mailbox', { isRefusingLetters: event.target.checked })
          }
        />
        Refuse emails and faxes
      </label>
      {mailbox.messages.length === 0 && (
        <p>
          Codes, letters and faxes arrive here. Nothing leaves this machine.
        </p>
      )}
      {mailbox.messages.map(message => (
        <Message key={message.index} message={message} />
      ))}
    </section>
  );
};

export default Mailbox;
