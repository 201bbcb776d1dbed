// Names that are long enough to wrap or clip on a small phone.
import { createUniqueEmail } from "../../../dev/stack/apiSetup";

export const HINDI_NAME = "डॉ. लक्ष्मीनारायण वेंकटसुब्रमण्यम त्रिपाठी";

export const HINDI_ORGANISATION_NAME = "श्री रामकृष्ण परमहंस बहुविशेषज्ञता चिकित्सालय एवं अनुसंधान केंद्र";

export const HINDI_TITLE =
  "आपातकालीन विभाग के सभी जीवनरक्षक उपकरणों का त्रैमासिक अंशांकन और अनुरक्षण अभिलेख अद्यतन करें";

/** Values for createStandard, with long names in Devanagari. */
export const HINDI_STANDARD = {
  code: "कायाकल्प-जिला-चिकित्सालय",
  title: "सार्वजनिक स्वास्थ्य सुविधाओं के लिए स्वच्छता एवं संक्रमण नियंत्रण मूल्यांकन",
  version: "संशोधित संस्करण २०२४",
  chapters: [
    {
      code: "अपशिष्ट",
      title: "जैव-चिकित्सीय अपशिष्ट का पृथक्करण, भंडारण एवं निस्तारण",
      requirements: [
        {
          code: "अपशिष्ट.१.क",
          text: "प्रत्येक वार्ड में अपशिष्ट को उत्पत्ति के स्थान पर ही रंग-कोडित डिब्बों में अलग किया जाता है।",
        },
      ],
    },
  ],
};

export const createLongEmail = () => `lakshminarayan.venkatasubramaniam.${createUniqueEmail()}`;
