import TextField from '../../components/forms/TextField';

const CONTACT_FIELDS = [
  { name: 'phone', label: 'Washington phone', inputMode: 'tel' },
  { name: 'faxNumber', label: 'Washington fax', inputMode: 'tel' },
  { name: 'email', label: 'Email', inputMode: 'email' },
  { name: 'socialHandle', label: 'X handle' },
  { name: 'website', label: 'Website', inputMode: 'url' },
  { name: 'contactFormUrl', label: 'Contact form', inputMode: 'url' },
];

const ContactFields = ({ control }) =>
  CONTACT_FIELDS.map(fieldProps => (
    <TextField
      key={fieldProps.name}
      control={control}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  ));

export default ContactFields;
