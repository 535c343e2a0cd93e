import SecondaryText from './SecondaryText';

const SectionHeading = props => (
  <SecondaryText role="heading" variant="titleSmall" {...props} />
);

export default SectionHeading;
