import {
  formatOfficialName,
  formatPhoneNumber,
} from '@townbell/common/officials.js';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import LinkRow from '../../components/LinkRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import Section from '../../components/Section';
import { useUrlOpener } from '../../components/useUrlOpener';
import { describeOfficial } from '../../utils/seats';

function buildOfficeSection({ city, phone, faxNumber }) {
  const contacts = [
    phone && {
      icon: 'phone',
      title: 'Call',
      description: formatPhoneNumber(phone),
      url: `tel:${phone}`,
    },
    faxNumber && {
      icon: 'fax',
      title: 'Fax',
      description: formatPhoneNumber(faxNumber),
    },
  ];
  return { title: `${city} office`, contacts: contacts.filter(Boolean) };
}

function buildPageContact(icon, title, url) {
  return url && { icon, title, description: new URL(url).hostname, url };
}

function buildOnlineSection({ email, contactFormUrl, socialHandle, website }) {
  const contacts = [
    email && {
      icon: 'email-outline',
      title: 'Email',
      description: email,
      url: `mailto:${email}`,
    },
    buildPageContact('form-select', 'Contact form', contactFormUrl),
    socialHandle && {
      icon: 'at',
      title: 'X',
      description: `@${socialHandle}`,
      url: `https://x.com/${socialHandle}`,
    },
    buildPageContact('web', 'Website', website),
  ];
  return { title: 'Online', contacts: contacts.filter(Boolean) };
}

function listSections(official) {
  return [
    buildOfficeSection({ ...official, city: 'Washington' }),
    buildOnlineSection(official),
    ...official.offices.map(buildOfficeSection),
  ].filter(section => section.contacts.length > 0);
}

const ContactRow = ({ contact: { url, ...rowProps } }) => {
  const openUrl = useUrlOpener();
  return url ? (
    <LinkRow role="link" onPress={() => openUrl(url)} {...rowProps} />
  ) : (
    <Row {...rowProps} />
  );
};

const OfficialContacts = ({ route }) => {
  const { official } = route.params;
  const sections = listSections(official);

  return (
    <Screen title={formatOfficialName(official)}>
      <ScrollContent>
        <SecondaryText variant="bodyLarge">
          {describeOfficial(official)}
        </SecondaryText>
        {sections.map(({ title, contacts }, index) => (
          <Section key={index} title={title}>
            <Card hasRows>
              {contacts.map(contact => (
                <ContactRow key={contact.title} contact={contact} />
              ))}
            </Card>
          </Section>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="phone-off-outline"
            title="No contacts listed yet"
            message="The Capitol switchboard, (202) 224-3121, can connect you to any office."
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default OfficialContacts;
