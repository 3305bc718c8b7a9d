/** Answers the questions of the Jest process that forked this one. */
export function answer(questions) {
  process.on('message', async (question) => process.send({ answer: await questions[question]() }));
  process.on('disconnect', () => process.exit());
  process.send({});
}
