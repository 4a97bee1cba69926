// A test plays the system by calling one of `tasks`.
const tasks = {};

module.exports = { tasks, defineTask: (name, task) => void (tasks[name] = task) };
