import AppText from '../components/AppText';

/** Stays in view above the footer's buttons. */
const FooterNote = ({text, tone = 'neutral'}) => (
  <AppText variant="secondary" tone={tone} isCentered>
    {text}
  </AppText>
);

export default FooterNote;
