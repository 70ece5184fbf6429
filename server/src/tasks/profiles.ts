import type { Profile } from '@temavia/contract';

interface ProfileBrief {
  /** Guides the syllabus's choice of places. */
  places: string;
  /** Guides what there is to do at each of them. */
  activities: string;
}

export const PROFILE_BRIEFS: Record<Profile, ProfileBrief> = {
  student: {
    places:
      'The learner is a student on a small budget. Make the route rich in campuses, university museums and libraries. Prefer what is free or cheap, with at most one ticket a day.',
    activities:
      'The learner is a student on a small budget. Teach one method of the field at each stop, explain its terms, and point to the free way in or to asking for a student rate.',
  },
  researcher: {
    places:
      'The learner is a researcher or professional who knows the basics. Favour primary evidence: labs, institutes, archives, working sites, and the societies and venues where peers give talks and meet.',
    activities:
      'The learner is a researcher or professional. Skip the basics: go to sources, methods and live disputes. Say what kind of record to request, where to look for talks, and which kind of colleague to approach for networking.',
  },
  creator: {
    places:
      'The learner is a creator looking for material and methods. Favour studios, residencies, design districts, maker spaces and workshops, where the work can be seen being made.',
    activities:
      'The learner is a creator. Attend to material, process and form, and let each stop leave them with something made, such as a sketch, a palette or a sound note, to use in their own work.',
  },
  lifelong: {
    places:
      'The learner is a lifelong learner who wants depth and breadth. Favour places with access to experts (curators, guides, practitioners), set the topic in its long history, and reach into neighbouring fields.',
    activities:
      'The learner is a lifelong learner. Give deep context without jargon, draw links to neighbouring fields, and suggest what to ask an expert on the spot, such as a curator, guide or practitioner.',
  },
};
