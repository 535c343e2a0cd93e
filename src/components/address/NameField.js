import TextField from '../forms/TextField';

const NameField = props => (
  <TextField
    name="displayName"
    label="Name"
    hint="Signs your letters, and is how friends find you."
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
    {...props}
  />
);

export default NameField;
