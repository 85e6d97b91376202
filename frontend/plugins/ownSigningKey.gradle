// Signs a release with the co-op's own key, and stops a release build that has none.
def settings = ['COOP_KEYSTORE', 'COOP_KEYSTORE_PASSWORD', 'COOP_KEY_ALIAS', 'COOP_KEY_PASSWORD']
def missing = settings.findAll { !project.findProperty(it) }
// Android Studio's "Generate Signed App Bundle" passes its key in this way.
def studioHasKey = project.hasProperty('android.injected.signing.store.file')

def ownKey = android.signingConfigs.create('coop')
if (missing.isEmpty()) {
    ownKey.storeFile = project.file(project.property('COOP_KEYSTORE'))
    ownKey.storePassword = project.property('COOP_KEYSTORE_PASSWORD')
    ownKey.keyAlias = project.property('COOP_KEY_ALIAS')
    ownKey.keyPassword = project.property('COOP_KEY_PASSWORD')
}
android.buildTypes.getByName('release').signingConfig = ownKey

gradle.taskGraph.whenReady { graph ->
    def buildsRelease = ['packageRelease', 'signReleaseBundle'].any { graph.hasTask("${project.path}:${it}".toString()) }
    if (buildsRelease && !missing.isEmpty() && !studioHasKey) {
        throw new GradleException("A release needs your co-op's own key. Set ${missing.join(', ')} in ~/.gradle/gradle.properties.")
    }
}
