/** `[daysAgo, 'HH:mm']` in the watch's time zone, or a number of minutes before now. */
export type DemoTime = [daysAgo: number, timeOfDay: string] | number;

export type DemoMessage =
  | { time: DemoTime; sender: 'admin' | 'member' | 'child'; body: string }
  | { time: DemoTime; sender: 'child'; upload: 'voice' | 'photo' };

/** By the child's name, oldest first. A conversation has at most one upload of each kind. */
export const DEMO_CONVERSATIONS: Record<string, DemoMessage[]> = {
  Mai: [
    { time: [2, '18:20'], sender: 'child', body: 'Can we have noodles tonight?' },
    { time: [2, '18:22'], sender: 'admin', body: 'Only if you practise your spellings first 😉' },
    { time: [1, '07:41'], sender: 'admin', body: 'Good luck with the spelling test!' },
    { time: [1, '16:06'], sender: 'child', upload: 'voice' },
    { time: [1, '16:07'], sender: 'child', body: 'I got them all right 🎉' },
    { time: [1, '16:09'], sender: 'member', body: "Well done! I'm waiting at the gate with a snack." },
    { time: [1, '16:10'], sender: 'admin', body: 'So proud of you ❤️' },
    { time: 13, sender: 'child', upload: 'photo' },
    { time: 12, sender: 'child', body: "Look what I drew! That's you and me" },
  ],
  Bảo: [
    { time: [1, '16:34'], sender: 'child', body: 'Can I stay for football? Minh is here too' },
    { time: [1, '16:36'], sender: 'admin', body: 'Home by six, please' },
    { time: [1, '16:37'], sender: 'child', body: 'OK 👍' },
  ],
};
