import AppText from '../components/AppText';

// The footer never scrolls, so at 200% the note would fill a small screen.
const MAX_NOTE_FONT_SCALE = 1.4;

/** Stays in view above the footer's buttons. */
const FooterNote = ({text, tone}) => (
  <AppText
    variant="secondary"
    tone={tone}
    isCentered
    maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}>
    {text}
  </AppText>
);

export default FooterNote;
