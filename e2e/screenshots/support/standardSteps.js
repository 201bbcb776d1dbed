import { getRow } from "../../support/controls";
import { openTab } from "../../support/flows";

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

export async function openStandard(page, title) {
  await openTab(page, "Standards");
  await getRow(page, title).click();
}
